import type { Brew } from '../model/records';
import type { Message } from '../text/message';
import { logText } from '../text/messages/log';
import { teaText } from '../text/messages/tea';
import { unitText } from '../text/messages/units';
import { sayDuration } from '../text/sayDuration';
import type { Translator } from '../text/translator';
import { sayRatings } from './sayRatings';

export function sayBrewFacts(t: Translator, brew: Brew) {
  const millilitres = (amount: number) => t(unitText.millilitres, { amount });
  const grams = (amount: number, perLitre: number) =>
    `${t(unitText.grams, { amount })} (${t(unitText.gramsPerLitre, { amount: perLitre })})`;
  const facts: [Message, string | false][] = [
    [logText.water, millilitres(brew.waterMl)],
    [teaText.tea, grams(brew.teaG, brew.teaGPerL)],
    [teaText.sugar, brew.sugarGPerL > 0 ? grams(brew.sugarG, brew.sugarGPerL) : t(teaText.noSugar)],
    [logText.milk, brew.milkMl > 0 && millilitres(brew.milkMl)],
    [logText.steeped, sayDuration(t, brew.steepSec)],
    [
      logText.planned,
      brew.steepSec !== brew.plannedSteepSec && sayDuration(t, brew.plannedSteepSec),
    ],
    [logText.rating, sayRatings(t, brew) || t(logText.unrated)],
  ];
  return facts.flatMap(([label, value]) => (value ? { label: t(label), value } : []));
}
