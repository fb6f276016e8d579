import { useAppSelector } from '@/hooks/store';
import { useBrewQuery } from '@/hooks/useBrewQuery';
import { selectChosenTea } from '@/redux/bookSlice';
import { readAwaitingBrew } from '@/redux/services/database/tasteQueries';
import { AwaitingCard } from './AwaitingCard';
import { ChangeCard } from './ChangeCard';

/** On Brew: a pot still to be rated, and what the last rating did to the chosen dose. */
export function TasteCards() {
  const awaiting = useBrewQuery(readAwaitingBrew);
  const tea = useAppSelector(selectChosenTea);
  if (awaiting === undefined) return null;
  return (
    <>
      {awaiting && <AwaitingCard brew={awaiting} />}
      {tea && tea.dose.id !== awaiting?.doseId && <ChangeCard dose={tea.dose} />}
    </>
  );
}
