export default `
  CREATE TABLE appState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    changeCount INTEGER NOT NULL DEFAULT 0,
    trialStartDate TEXT,
    utcOffsetMinutes INTEGER
  );
  INSERT INTO appState (id) VALUES (1);

  CREATE TABLE challenges (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    startDate TEXT NOT NULL,
    policy TEXT NOT NULL CHECK (policy IN ('grace', 'freeze', 'reset')),
    graceAllowance INTEGER NOT NULL CHECK (graceAllowance BETWEEN 1 AND 5),
    sceneId TEXT NOT NULL,
    photoSchedule TEXT NOT NULL,
    endedOn TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX oneOpenChallenge ON challenges ((endedOn IS NULL)) WHERE endedOn IS NULL;

  CREATE TABLE missions (
    id TEXT PRIMARY KEY NOT NULL,
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    spokenText TEXT NOT NULL,
    kind TEXT NOT NULL,
    target REAL,
    unit TEXT,
    sortOrder INTEGER NOT NULL,
    healthLinked INTEGER NOT NULL,
    activeFrom TEXT NOT NULL,
    activeUntil TEXT
  );
  CREATE INDEX missionsByChallenge ON missions (challengeId);

  CREATE TABLE ticks (
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    date TEXT NOT NULL,
    missionId TEXT NOT NULL,
    source TEXT NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (challengeId, date, missionId)
  ) WITHOUT ROWID;

  CREATE TABLE amounts (
    id TEXT PRIMARY KEY NOT NULL,
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    date TEXT NOT NULL,
    missionId TEXT NOT NULL,
    value REAL NOT NULL CHECK (value > 0),
    unit TEXT,
    source TEXT NOT NULL,
    at TEXT NOT NULL
  );
  CREATE INDEX amountsByChallenge ON amounts (challengeId);

  CREATE TABLE dateMarks (
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    PRIMARY KEY (challengeId, kind, date)
  ) WITHOUT ROWID;

  CREATE TABLE notes (
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    date TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (challengeId, date)
  );

  CREATE TABLE guideAnswers (
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    questionNo INTEGER NOT NULL,
    transcript TEXT NOT NULL,
    editedText TEXT NOT NULL,
    PRIMARY KEY (challengeId, questionNo)
  );

  CREATE TABLE media (
    id TEXT PRIMARY KEY NOT NULL,
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    date TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('photo', 'video')),
    path TEXT NOT NULL,
    thumbnailPath TEXT,
    width INTEGER,
    height INTEGER,
    durationSec REAL,
    note TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX mediaByChallenge ON media (challengeId, date);

  CREATE TABLE postcards (
    id TEXT PRIMARY KEY NOT NULL,
    challengeId TEXT NOT NULL REFERENCES challenges ON DELETE CASCADE,
    date TEXT NOT NULL,
    template TEXT NOT NULL,
    dayIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  -- The tables below are local to the device: no copy or export includes them.
  CREATE TABLE pendingFiles (path TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

  CREATE TABLE processedEvents (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

  CREATE TABLE healthDecisions (
    date TEXT NOT NULL,
    sampleRef TEXT NOT NULL,
    sampleType TEXT NOT NULL,
    startAt TEXT NOT NULL,
    endAt TEXT NOT NULL,
    value REAL NOT NULL,
    missionId TEXT,
    PRIMARY KEY (date, sampleRef)
  ) WITHOUT ROWID
`;
