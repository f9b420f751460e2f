import { ListGroup, ListRow, Switch } from '@/components/ui';

import { usePauseMutation } from '../hooks/showingMutations';

export function PauseRow({ isPaused: isStoredAsPaused }: { isPaused: boolean }) {
  const mutation = usePauseMutation();
  const isPaused = mutation.isPending ? mutation.variables : isStoredAsPaused;
  return (
    <ListGroup>
      <ListRow
        title="Take requests"
        subtitle={isPaused ? 'Paused. You won’t be asked.' : 'Turn off while you’re away or busy.'}
        subtitleColor={isPaused ? 'warning' : undefined}
        action={
          <Switch
            label="Take requests"
            value={!isPaused}
            disabled={mutation.isPending}
            onChange={(isOn) => mutation.mutate(!isOn)}
          />
        }
      />
    </ListGroup>
  );
}
