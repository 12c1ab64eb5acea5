-- A database as release 1.0 leaves it, with a row in every table. Later releases add files; this one never changes.

-- The walker's device id is 11111111-1111-4111-8111-111111111111.
insert into walkers (id, nickname, barred_nicknames, language, created_at)
values ('bd7662a5-eeb4-1614-e720-d477abfcb227', 'みなと', '{わるぐち}', 'en', '2027-02-01T00:00Z');
insert into deleted_walkers values ('22222222-2222-4222-8222-222222222222', '2027-03-10T00:00Z');
insert into push_addresses select 'token-1', 'ios', id from walkers;
insert into daily_steps select id, '2027-03-09', 8000, 'health' from walkers;
insert into daily_steps select id, '2027-03-10', 3000, 'motion' from walkers;
insert into review_flags select id, 'over_daily_limit', '2027-03-08', 120000, '2027-03-08T12:00Z' from walkers;

insert into images values ('/images/0a1b.jpg', 'image/jpeg', 1, 1, '\xffd8ffd9', '2027-02-01T00:00Z', true);
insert into content_revisions default values;
insert into content_items (kind, id, item, status, visible_from, revision, updated_at)
select kind, item ->> 'id', item, 'published', (item ->> 'publishedAt')::timestamptz, 1, '2027-02-01T00:00Z'
from jsonb_each('{
  "spots": {"id": "s1", "name": "灯台", "nameEn": "Lighthouse", "category": "arSpot", "lat": 33.02, "lng": 130.4,
            "description": "", "photoUrl": "/images/0a1b.jpg", "updatedAt": "2027-02-01T00:00:00.000Z"},
  "routes": {"id": "r1", "name": "港の道", "description": "", "polyline": [[33.02, 130.4], [33.029, 130.4]],
             "lengthM": 1001, "estMinutes": 15},
  "arAssets": {"id": "a1", "spotId": "s1", "imageUrl": "/images/0a1b.jpg", "heightM": 2, "infoText": "",
               "triggerRadiusM": 30},
  "milestones": {"id": "m1", "thresholdSteps": 10000, "imageUrl": "/images/0a1b.jpg", "title": "灯台", "caption": ""},
  "notices": {"id": "n1", "title": "お知らせ", "body": "", "publishedAt": "2027-03-10T00:00:00.000Z"},
  "campaigns": {"id": "c1", "title": "冬のラリー", "description": "", "prize": "", "startsAt": "2027-02-01",
                "endsAt": "2027-02-28", "requiredCheckins": ["s1"], "entryFormFields": ["name", "phone"]}
}') as items (kind, item);

insert into checkins select id, 'c1', 's1', '2027-02-10T00:00Z' from walkers;
insert into entries (walker_id, campaign_id, fields, entered_at)
select id, 'c1', '{"name": "潮凪 太郎", "phone": "09000000000"}', '2027-02-11T00:00Z' from walkers;
insert into set_aside_entries select id from entries;
insert into draws (campaign_id, winner_count, candidate_count, drawn_at, drawn_by)
values ('c1', 1, 1, '2027-03-09T00:00Z', '潮凪 花子');
insert into draw_places (campaign_id, position, entry_id) values ('c1', 1, null);
insert into day_totals (date, walkers, steps) values ('2027-03-09', 1, 8000);

insert into editors (email, name, password_hash) values ('hanako@city.example', '潮凪 花子', 'not a hash');
insert into editor_sessions select 'not a hash', id, '2027-03-10T00:00Z', '2027-03-10T00:00Z' from editors;
insert into password_attempts values ('hanako@city.example', '192.0.2.1', 1, '2027-03-10T00:00Z');
insert into audit_log (at, editor_name, editor_email, action, subject, kind, item_id)
select '2027-02-01T00:00Z', name, email, 'content_published', '灯台', 'spots', 's1' from editors;
insert into import_lists (file_name, category, header_hash, imported_at)
values ('spots.csv', 'arSpot', 'not a hash', '2027-02-01T00:00Z');
insert into import_listings (spot_id, list_id, row, listing)
values ('s1', 1, 2, '{"rowId": "1", "name": "灯台", "lat": 33.02, "lng": 130.4, "description": ""}');

insert into announced_notices values ('n1');
insert into push_deliveries (walker_id, notice_id, due_at) select id, 'n1', '2027-03-10T00:00Z' from walkers;
