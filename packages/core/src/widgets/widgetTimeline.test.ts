import { expect, test } from 'vitest';

import { withoutDirectionMarks } from '../input/cleanText';
import { SAMPLE_RECIPE } from '../testing/samples';
import { createTranslator } from '../text/translator';
import { DEFAULT_VOICE } from '../text/voice';
import { readWidgetLink } from './widgetLink';
import { widgetTimeline } from './widgetTimeline';

const NOW = Date.UTC(2027, 0, 7, 8);
const HOUR = 3_600_000;

const tea = (name: string, doseId = name) => ({
  brand: { name: 'Sample Tea' },
  type: { id: name, name },
  dose: { ...SAMPLE_RECIPE, id: doseId, label: '' },
});
const TEAS = [tea('Red'), tea('Karak'), tea('Karak', 'strong-karak'), tea('Mint')];
const brew = (doseId: string, ...ratings: string[]) => ({ doseId, ratings, waterMl: 750 });

function timelineOf({ teas = TEAS, brews = [], premiumUntil = Infinity, now = NOW }) {
  const source = {
    t: createTranslator(DEFAULT_VOICE),
    teas,
    brews,
    chosen: { tea: teas[0], waterMl: 1000 },
    now,
  };
  return JSON.parse(withoutDirectionMarks(JSON.stringify(widgetTimeline(source, premiumUntil))));
}

const linkOf = ({ url }) => readWidgetLink(Object.fromEntries(new URL(url).searchParams));

test('the most liked type is suggested, in the dose that was liked last', () => {
  const brews = [
    brew('Red', 'justRight'),
    brew('strong-karak', 'balanced'),
    brew('Karak', 'justRight'),
    ...Array(3).fill(brew('Mint', 'balanced', 'sweet')),
    ...Array(3).fill(brew('deleted', 'justRight')),
    ...Array(3).fill(brew('Red')),
  ];
  expect(linkOf(timelineOf({ brews })[0].cards.Suggestion)).toEqual({ doseId: 'strong-karak' });
});

test('with nothing liked, the suggestion holds for a day and differs the next', () => {
  const urls = timelineOf({}).map(({ cards }) => cards.Suggestion.url);
  expect(urls).toHaveLength(8);
  urls.slice(1).forEach((url, day) => expect(url).not.toBe(urls[day]));
  expect(timelineOf({ now: NOW + 60_000 })[0].cards.Suggestion.url).toBe(urls[0]);
});

test('the premium widgets use the last brewed dose that is still in the book, and its water', () => {
  const { LastDose, QuickTimer } = timelineOf({ brews: [brew('deleted'), brew('Mint')] })[0].cards;
  expect(LastDose).toMatchObject({ headline: 'Mint', detail: '7.5 غ چاي و30 غ شكر حق 750 مل' });
  expect(linkOf(LastDose)).toEqual({ doseId: 'Mint', waterMl: 750 });
  expect(QuickTimer.headline).toContain('5:00');
  expect(linkOf(QuickTimer)).toEqual({ doseId: 'Mint', waterMl: 750, startTicket: NOW });
});

test('they lock at the moment that premium ends, and the suggestion stays free', () => {
  const premiumUntil = NOW + 30 * HOUR;
  const timeline = timelineOf({ premiumUntil });
  expect(timeline.map(({ at }) => at)).toContain(premiumUntil);
  for (const { at, cards } of timeline) {
    const locked = Object.keys(cards).filter((name) => cards[name].url.includes('paywall'));
    expect(locked).toEqual(at < premiumUntil ? [] : ['LastDose', 'QuickTimer']);
  }
});

test('with an empty book each widget invites a first tea', () => {
  const empty = { headline: 'ما شي چاي للحين', url: 'teacompanion://' };
  expect(Object.values(timelineOf({ teas: [] })[0].cards)).toMatchObject([empty, empty, empty]);
});

test.each(['0', '5001', '7.5', 'much', undefined])('a link’s water of %s is ignored', (waterMl) => {
  expect(readWidgetLink({ doseId: 'Red', waterMl, startTicket: 'soon' })).toEqual({
    doseId: 'Red',
  });
});
