import Trash from 'lucide-react-native/icons/trash';

import { ListGroup } from './list-group';
import { ListRow } from './list-row';

/** The delete action at the end of an editor. */
export function DeleteGroup({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ListGroup>
      <ListRow tint="danger" icon={Trash} title={label} onPress={onPress} />
    </ListGroup>
  );
}
