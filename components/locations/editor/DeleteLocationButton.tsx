import {useState, type ReactElement} from 'react';

import {Button} from 'components/content/Button';
import {ConfirmationDialog} from 'components/content/ConfirmationDialog';
import {useDeleteLocation} from 'hooks/useDeleteLocation';
import type {SavedLocation} from 'network/edits/applyEdits';

export function DeleteLocationButton({
  location,
  onDeleted,
}: {
  location: SavedLocation;
  onDeleted: () => void;
}): ReactElement {
  const deleteLocation = useDeleteLocation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    deleteLocation(location.id);
    onDeleted();
  }

  return (
    <>
      <Button variant="destructive" label="Delete" onPress={() => setIsConfirming(true)} />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={`Delete ${location.name}?`}
        message="You’ll stop getting hail and weather alerts for this location."
        confirmLabel="Delete location"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
