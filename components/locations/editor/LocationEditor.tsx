import {useState, type ReactElement} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';

import {MAX_GEOCODE_QUERY_LENGTH} from '@hail/common/limits';
import type {GeocodeResult} from '@hail/common/schemas/locations';
import {Button} from 'components/content/Button';
import {Screen} from 'components/core/Screen';
import {HStack, VStack} from 'components/core/Stack';
import {useContentPadding} from 'components/core/useScreenInsets';
import {DiscardChangesDialog} from 'components/form/DiscardChangesDialog';
import {SearchField} from 'components/form/SearchField';
import {TextField} from 'components/form/TextField';
import {useOrientation} from 'hooks/useOrientation';
import type {SavedLocation} from 'network/edits/applyEdits';
import {SPACING} from 'theme';
import {DeleteLocationButton} from './DeleteLocationButton';
import {PinMap} from './PinMap';
import {PinStatus} from './PinStatus';
import {SearchResults} from './SearchResults';
import {useLocationForm} from './useLocationForm';
import {usePinPlacement} from './usePinPlacement';

interface LocationEditorProps {
  /** Undefined adds a location. */
  location: SavedLocation | undefined;
  /** True after `onFinish`, which is called once the location has been saved or deleted. */
  isFinished: boolean;
  onFinish: () => void;
}

export function LocationEditor({location, isFinished, onFinish}: LocationEditorProps): ReactElement {
  const padding = useContentPadding();
  const isLandscape = useOrientation() === 'landscape';
  const form = useLocationForm(location, onFinish);
  const placement = usePinPlacement(location, form.setPosition);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // The results replace the form, and in portrait the map too. The map stays mounted, so it does not reload.
  const isMapCollapsed = isSearching && !isLandscape;

  function closeSearch(): void {
    Keyboard.dismiss();
    setQuery('');
  }

  function selectSearchResult(result: GeocodeResult): void {
    closeSearch();
    placement.moveToSearchResult(result);
    form.suggestName(result.label);
  }

  return (
    <Screen>
      <VStack flex={1} gap={isMapCollapsed ? undefined : 'md'} style={[padding, isLandscape && styles.row]}>
        <VStack flex={isMapCollapsed ? undefined : 1} gap="md">
          <SearchField
            label="Town, ZIP code or address"
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_GEOCODE_QUERY_LENGTH}
            autoCapitalize="words"
          />
          <VStack aria-hidden={isMapCollapsed} style={isMapCollapsed ? styles.collapsed : styles.expanded}>
            <PinMap position={form.position} placement={placement} />
          </VStack>
        </VStack>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={isLandscape || isSearching ? styles.expanded : styles.formUnderMap}
          contentContainerStyle={styles.formContent}>
          {isSearching ? (
            <SearchResults query={query} onSelect={selectSearchResult} onCancel={closeSearch} />
          ) : (
            <>
              <PinStatus form={form} placement={placement} />
              <TextField
                control={form.control}
                name="name"
                label="Name"
                placeholder="Home, Work, Mom’s house"
                autoCapitalize="words"
                returnKeyType="done"
              />
              <HStack wrap gap="sm" align="stretch">
                {location && <DeleteLocationButton location={location} onDeleted={onFinish} />}
                <Button
                  label="Save"
                  isBusy={form.isSaving || isFinished}
                  style={styles.saveButton}
                  onPress={form.submit}
                />
              </HStack>
            </>
          )}
        </ScrollView>
      </VStack>
      <DiscardChangesDialog hasChanges={form.isDirty && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  expanded: {flex: 1},
  collapsed: {height: 0, overflow: 'hidden'},
  // With large text the form scrolls, so that the map stays visible.
  formUnderMap: {flexGrow: 0, maxHeight: '65%'},
  formContent: {gap: SPACING.md},
  saveButton: {flexGrow: 1},
});
