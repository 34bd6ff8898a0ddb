import { useState } from 'react';
import { TextButton } from '../../components/TextButton.js';
import { formatInteger } from './format.js';

/** Renders pageSize of `items` at a time, which keeps a sheet quick to open on a long list. */
export function PagedList({ items, pageSize, renderItem }) {
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <TextButton
          label={`Show more (${formatInteger(items.length - shownCount)} left)`}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
