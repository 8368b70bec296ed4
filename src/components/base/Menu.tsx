import type { ReactElement } from 'react';
import { ListGroup, ListRow, type ListRowProps } from './ListRow';
import { Panel } from './Panel';

interface MenuProps {
  title: string;
  items: readonly ListRowProps[];
  onClose: () => void;
}

/** A Panel of actions or choices that closes when one is pressed. */
export function Menu({ title, items, onClose }: MenuProps): ReactElement {
  return (
    <Panel title={title} onClose={onClose}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Panel>
  );
}
