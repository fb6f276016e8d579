import type { Tea } from '../dosing/pot';
import type { Brew } from '../model/records';

const isLiked = ({ ratings }: Brew) =>
  ratings.length > 0 && ratings.every((rating) => rating === 'balanced' || rating === 'justRight');

/**
 * The type with the most cups liked without a complaint, in the dose that was liked last.
 * With none, `chance` (0 up to 1) picks a tea. `brews` are newest first, and the newer wins a tie.
 */
export function suggestTea(teas: Tea[], brews: Brew[], chance: number): Tea | undefined {
  const teaByDose = new Map<string | null, Tea>(teas.map((tea) => [tea.dose.id, tea]));
  const byType = new Map<string, { tea: Tea; likes: number }>();
  for (const brew of brews.filter(isLiked)) {
    const tea = teaByDose.get(brew.doseId);
    if (!tea) continue;
    const tally = byType.get(tea.type.id) ?? { tea, likes: 0 };
    byType.set(tea.type.id, { ...tally, likes: tally.likes + 1 });
  }
  const tallies = [...byType.values()];
  const most = Math.max(...tallies.map(({ likes }) => likes));
  return tallies.find(({ likes }) => likes === most)?.tea ?? teas[Math.floor(chance * teas.length)];
}
