import { quantitiesOf } from '../dosing/pot';
import type { Brew } from '../model/records';
import type { DoneSteep } from './steep';

/** The unrated log entry that a finished steep leaves. */
export function brewOf({ brewId, pot, totalSec, endedAt }: DoneSteep, now: number): Brew {
  return {
    id: brewId,
    updatedAt: now,
    deleted: false,
    doseId: pot.doseId,
    typeId: pot.typeId,
    brandName: pot.brandName,
    typeName: pot.typeName,
    doseLabel: pot.doseLabel,
    waterMl: pot.waterMl,
    ...quantitiesOf(pot, pot.waterMl),
    teaGPerL: pot.teaGPerL,
    sugarGPerL: pot.sugarGPerL,
    plannedSteepSec: pot.steepSec,
    steepSec: totalSec,
    ratings: [],
    very: [],
    forGuests: pot.forGuests,
    awaitsRating: !pot.forGuests,
    brewedAt: endedAt,
  };
}
