import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useController, useForm, type Control} from 'react-hook-form';
import type {z} from 'zod';

import type {Position} from '@hail/common/schemas/primitives';
import {useCheckCoverage} from 'hooks/useCheckCoverage';
import {useSaveLocation} from 'hooks/useSaveLocation';
import {describeError} from 'network/describeError';
import type {SavedLocation} from 'network/edits/applyEdits';
import {hasErrorCode} from 'network/errors';
import {locationFormSchema, suggestLocationName} from './locationForm';

export interface LocationForm {
  control: Control<z.input<typeof locationFormSchema>, unknown, z.output<typeof locationFormSchema>>;
  position: Position | null;
  /** A missing or refused position, or a refused save. The name field shows its own errors. */
  errorMessage: string | undefined;
  isOutsideCoverage: boolean;
  isDirty: boolean;
  isSaving: boolean;
  setPosition: (position: Position) => void;
  /** Names the location after a search result, unless the user has named it. */
  suggestName: (searchLabel: string) => void;
  submit: () => void;
}

export function useLocationForm(location: SavedLocation | undefined, onSaved: () => void): LocationForm {
  const save = useSaveLocation();
  const coverageCheck = useCheckCoverage();
  const suggestedNameRef = useRef('');
  const {control, formState, getValues, setValue, handleSubmit} = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {name: location?.name ?? '', position: location ? {lat: location.lat, lon: location.lon} : null},
  });
  const {field: positionField, fieldState: positionState} = useController({control, name: 'position'});

  function setPosition(position: Position): void {
    positionField.onChange(position);
    coverageCheck.mutate(position);
    if (save.isError) {
      save.reset();
    }
  }

  function suggestName(searchLabel: string): void {
    if (['', suggestedNameRef.current].includes(getValues('name'))) {
      suggestedNameRef.current = suggestLocationName(searchLabel);
      setValue('name', suggestedNameRef.current, {shouldValidate: true});
    }
  }

  // A coverage check that got no answer must not block an offline save; the server checks the save again.
  const coverageError = hasErrorCode(coverageCheck.error, 'outside_coverage') ? coverageCheck.error : null;
  const submit = handleSubmit(({name, position}) => {
    if (!coverageError) {
      save.mutate({id: location?.id, name, ...position}, {onSuccess: onSaved});
    }
  });

  const error = save.error ?? coverageError;
  return {
    control,
    position: positionField.value,
    errorMessage: error ? describeError(error) : positionState.error?.message,
    isOutsideCoverage: hasErrorCode(error, 'outside_coverage'),
    isDirty: formState.isDirty,
    isSaving: save.isPending,
    setPosition,
    suggestName,
    submit: () => void submit(),
  };
}
