import type { Dose } from '@tea/core/model/records';
import { useAppSelector } from '@/hooks/store';
import { useBrewQuery } from '@/hooks/useBrewQuery';
import { readAwaitingBrew } from '@/redux/services/database/tasteQueries';
import { selectAnsweredBrewId } from '@/redux/tasteSlice';
import { AwaitingCard } from './AwaitingCard';
import { ChangeCard } from './ChangeCard';

/** On Brew: a pot still to be rated, and what the last rating did to the chosen dose. */
export function TasteCards({ dose }: { dose: Dose }) {
  const read = useBrewQuery(readAwaitingBrew);
  const answeredId = useAppSelector(selectAnsweredBrewId);
  if (read === undefined) return null;

  const awaiting = read?.id === answeredId ? null : read;
  return (
    <>
      {awaiting && <AwaitingCard brew={awaiting} />}
      {dose.id !== awaiting?.doseId && <ChangeCard dose={dose} />}
    </>
  );
}
