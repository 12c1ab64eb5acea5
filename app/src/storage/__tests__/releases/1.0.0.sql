-- A phone's database as version 1.0.0 leaves it, with a row in every table. Never edit it.
PRAGMA user_version = 6;

CREATE TABLE walker (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  state TEXT NOT NULL
) STRICT;
INSERT INTO walker VALUES (1, '{"createdAt":1804550400000,"onboarded":true,"restored":true,"profile":{"nickname":"うみかぜ","rankingOptOut":false,"language":"en"},"pending":{"rankingOptOut":true},"profileSentAt":1804636803000,"serverPushes":false}');

CREATE TABLE stored_values (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;
INSERT INTO stored_values VALUES ('contentCursor', '{"cursor":"6","appVersion":"1.0.0"}');
INSERT INTO stored_values VALUES ('lastFullRead', '"2027-03-10"');
INSERT INTO stored_values VALUES ('recordCheckedOn', '"2027-03-10"');
INSERT INTO stored_values VALUES ('batteryWarningSeen', 'true');
INSERT INTO stored_values VALUES ('recorderAllowed', 'false');

CREATE TABLE content (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  item TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT
;
INSERT INTO content VALUES ('spots', 's1', '{"id":"s1","name":"煉瓦橋","nameEn":"Brick Bridge","category":"heritage","lat":33.023471,"lng":130.42571,"description":"三連のアーチ橋です。","descriptionEn":"A bridge of three arches.","photoUrl":"/images/bridge.webp","updatedAt":"2027-01-01T00:00:00.000Z"}');
INSERT INTO content VALUES ('routes', 'r1', '{"id":"r1","name":"川沿いコース","nameEn":"Riverside walk","description":"","polyline":[[33.02,130.42],[33.03,130.42]],"lengthM":1112,"estMinutes":17}');
INSERT INTO content VALUES ('arAssets', 'a1', '{"id":"a1","spotId":"s1","imageUrl":"/images/locomotive.webp","heightM":2,"infoText":"石炭を運んだ機関車です。","infoTextEn":"The engine that hauled the coal.","triggerRadiusM":30}');
INSERT INTO content VALUES ('milestones', 'm1', '{"id":"m1","thresholdSteps":10000,"imageUrl":"/images/lighthouse.webp","title":"岬の灯台","titleEn":"Cape lighthouse","caption":"百年、船を導いてきました。","captionEn":"It has guided ships for a century."}');
INSERT INTO content VALUES ('notices', 'n1', '{"id":"n1","title":"ウォーキング大会","titleEn":"Walking day","body":"ご参加ください。","bodyEn":"Please join us.","publishedAt":"2027-03-09T00:00:00.000Z"}');
INSERT INTO content VALUES ('campaigns', 'c1', '{"id":"c1","title":"スタンプラリー","titleEn":"Stamp rally","description":"","prize":"特産品セット","prizeEn":"A box of local produce","startsAt":"2027-03-01","endsAt":"2027-03-31","requiredCheckins":["s1"],"entryFormFields":["name"]}');

CREATE TABLE daily_steps (
  date TEXT PRIMARY KEY,
  steps INTEGER NOT NULL CHECK (steps >= 0),
  source TEXT NOT NULL,
  counted_until INTEGER NOT NULL,
  carried_steps INTEGER NOT NULL,
  carried_until INTEGER NOT NULL,
  server_steps INTEGER NOT NULL DEFAULT 0,
  uploaded_at INTEGER
) STRICT, WITHOUT ROWID;
INSERT INTO daily_steps VALUES ('2027-03-09', 9000, 'health', 1804604400000, 0, 0, 9000, 1804636803000);
INSERT INTO daily_steps VALUES ('2027-03-10', 2500, 'health', 1804636986000, 0, 0, 2000, 1804636803000);

CREATE TABLE step_total (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  steps INTEGER NOT NULL
) STRICT;
INSERT INTO step_total VALUES (1, 11500);

CREATE TABLE unlocked_photos (
  milestone_id TEXT PRIMARY KEY,
  milestone TEXT NOT NULL,
  reached_on TEXT NOT NULL,
  unlocked_at INTEGER NOT NULL,
  celebrated INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO unlocked_photos VALUES ('m1', '{"id":"m1","thresholdSteps":10000,"imageUrl":"/images/lighthouse.webp","title":"岬の灯台","titleEn":"Cape lighthouse","caption":"百年、船を導いてきました。","captionEn":"It has guided ships for a century."}', '2027-03-10', 1804636803000, 0);

CREATE TABLE rankings (
  period TEXT PRIMARY KEY,
  ranking TEXT NOT NULL,
  fetched_at INTEGER NOT NULL
) STRICT
;
INSERT INTO rankings VALUES ('day', '{"period":"day","from":"2027-03-10","to":"2027-03-10","walkerCount":1,"entries":[{"rank":1,"nickname":"うみかぜ","steps":2000,"isMe":true}],"stepsToNextRank":null}', 1804636803000);

CREATE TABLE campaign_progress (
  campaign_id TEXT PRIMARY KEY,
  progress TEXT NOT NULL
) STRICT
;
INSERT INTO campaign_progress VALUES ('c1', '{"campaignId":"c1","checkins":[{"spotId":"s1","at":"2027-03-10T00:00:03.000Z"}],"entered":true,"receipt":"1234-0001"}');

CREATE TABLE custom_spots (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  note TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT
;
INSERT INTO custom_spots VALUES ('5294472d-a0d9-410f-8ffc-6f50215da7de', 'ベンチ', 'star', '日陰', 33.023471, 130.42571, 1804636803000, 1804636803000);

CREATE TABLE walks (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL CHECK (state IN ('recording', 'finished')),
  started_at INTEGER NOT NULL,
  ended_at INTEGER,
  distance_m INTEGER,
  reached_limit INTEGER,
  outline TEXT
) STRICT;
INSERT INTO walks VALUES ('finished-walk', 'finished', 1804636803000, 1804636893000, 100, 0, '[[{"lat":33.023471,"lng":130.42571},{"lat":33.023920660181865,"lng":130.42571},{"lat":33.02437032036372,"lng":130.42571}]]');
INSERT INTO walks VALUES ('walk-under-way', 'recording', 1804636893000, NULL, NULL, NULL, NULL);

CREATE TABLE walk_points (
  walk_id TEXT NOT NULL REFERENCES walks ON DELETE CASCADE,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  accuracy_m REAL NOT NULL,
  stretch INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  PRIMARY KEY (walk_id, t)
) STRICT, WITHOUT ROWID;
INSERT INTO walk_points VALUES ('finished-walk', 1804636803000, 33.023471, 130.42571, 5, 0, 0);
INSERT INTO walk_points VALUES ('finished-walk', 1804636848000, 33.023920660181865, 130.42571, 5, 0, 50.000000000240384);
INSERT INTO walk_points VALUES ('finished-walk', 1804636893000, 33.02437032036372, 130.42571, 5, 0, 99.99999999969069);
INSERT INTO walk_points VALUES ('walk-under-way', 1804636893000, 33.023471, 130.42571, 5, 0, 0);
INSERT INTO walk_points VALUES ('walk-under-way', 1804636938000, 33.023920660181865, 130.42571, 5, 0, 50.000000000240384);
INSERT INTO walk_points VALUES ('walk-under-way', 1804636983000, 33.02437032036372, 130.42571, 5, 0, 99.99999999969069);

CREATE TABLE walk_filters (
  walk_id TEXT PRIMARY KEY REFERENCES walks ON DELETE CASCADE,
  state TEXT NOT NULL
) STRICT, WITHOUT ROWID
;
INSERT INTO walk_filters VALUES ('finished-walk', '{"point":{"lat":33.02437032036372,"lng":130.42571,"t":1804636893000,"accuracyM":5,"stretch":0,"distanceM":99.99999999969069},"fix":{"lat":33.02437032036372,"lng":130.42571,"t":1804636893000,"accuracyM":5},"position":{"lat":33.02437032036372,"lng":130.42571,"t":1804636893000,"accuracyM":5},"anchor":{"lat":33.02425116041553,"lng":130.42571},"isMoving":true,"stray":null}');
INSERT INTO walk_filters VALUES ('walk-under-way', '{"point":{"lat":33.02437032036372,"lng":130.42571,"t":1804636983000,"accuracyM":5,"stretch":0,"distanceM":99.99999999969069},"fix":{"lat":33.02437032036372,"lng":130.42571,"t":1804636983000,"accuracyM":5},"position":{"lat":33.02437032036372,"lng":130.42571,"t":1804636983000,"accuracyM":5},"anchor":{"lat":33.02425116041553,"lng":130.42571},"isMoving":true,"stray":null}');

CREATE TABLE notice_marks (
  notice_id TEXT PRIMARY KEY,
  is_read INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO notice_marks VALUES ('n1', 1);

CREATE INDEX daily_steps_waiting ON daily_steps (date) WHERE steps <> server_steps;
CREATE INDEX daily_steps_uploaded ON daily_steps (uploaded_at);
CREATE TRIGGER step_total_on_insert AFTER INSERT ON daily_steps BEGIN
  INSERT INTO step_total VALUES (1, new.steps) ON CONFLICT DO UPDATE SET steps = steps + new.steps;
END;
CREATE TRIGGER step_total_on_update AFTER UPDATE OF steps ON daily_steps BEGIN
  UPDATE step_total SET steps = steps + new.steps - old.steps;
END;
CREATE INDEX walks_listed ON walks (state, started_at, ended_at, distance_m, reached_limit, id);
CREATE UNIQUE INDEX walks_one_recording ON walks (state) WHERE state = 'recording';
CREATE INDEX notices_newest_first ON content (kind, item ->> 'publishedAt' DESC, id) WHERE kind = 'notices'
;
