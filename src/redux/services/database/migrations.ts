const SYNCED = `
  owner TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  unsynced INTEGER NOT NULL`;

/** Migration n takes a database from version n − 1 to n. A released one is never edited. */
export const MIGRATIONS = [
  // 1
  `
  CREATE TABLE state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  INSERT INTO state VALUES ('owner', '"guest"');

  CREATE TABLE brands (${SYNCED},
    name TEXT NOT NULL,
    country TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (owner, id));

  CREATE TABLE types (${SYNCED},
    brandId TEXT NOT NULL,
    name TEXT NOT NULL,
    communityTypeId TEXT,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (owner, id));

  CREATE TABLE doses (${SYNCED},
    typeId TEXT NOT NULL,
    label TEXT NOT NULL,
    teaGPerL REAL NOT NULL,
    sugarGPerL REAL NOT NULL,
    steepSec INTEGER NOT NULL,
    milkMlPerL INTEGER NOT NULL,
    milkLeadSec INTEGER NOT NULL,
    note TEXT NOT NULL,
    sourceDoseId TEXT,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (owner, id));

  CREATE TABLE brews (${SYNCED},
    doseId TEXT,
    typeId TEXT,
    brandName TEXT NOT NULL,
    typeName TEXT NOT NULL,
    doseLabel TEXT NOT NULL,
    waterMl INTEGER NOT NULL,
    teaG REAL NOT NULL,
    sugarG REAL NOT NULL,
    milkMl INTEGER NOT NULL,
    teaGPerL REAL NOT NULL,
    sugarGPerL REAL NOT NULL,
    plannedSteepSec INTEGER NOT NULL,
    steepSec INTEGER NOT NULL,
    ratings TEXT NOT NULL,
    very TEXT NOT NULL,
    forGuests INTEGER NOT NULL,
    awaitsRating INTEGER NOT NULL,
    brewedAt INTEGER NOT NULL,
    PRIMARY KEY (owner, id));
  CREATE INDEX brews_by_time ON brews (owner, brewedAt);
  CREATE INDEX brews_by_dose ON brews (owner, doseId, brewedAt);
  CREATE INDEX brews_by_type ON brews (owner, typeId, brewedAt);
  CREATE INDEX brews_awaiting ON brews (owner, brewedAt) WHERE awaitsRating = 1;
  CREATE INDEX brews_unsynced ON brews (owner, id) WHERE unsynced = 1;

  CREATE TABLE vessels (${SYNCED},
    name TEXT NOT NULL,
    ml INTEGER NOT NULL,
    PRIMARY KEY (owner, id));
  `,
];
