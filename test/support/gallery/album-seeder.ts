import type { Event } from '@everyroll/contract/events';
import pg from 'pg';

const FIRST_NAMES = 'Ana Ben Chloé Dev Elif Finn Gita Hugo Inès Jon'.split(' ');
const LAST_NAMES = 'Silva Okafor Müller Tanaka Novak'.split(' ');
const HASHTAGS = `group dance cake flowers toast beach sunset kids food music rings dress table
  garden lights dog car wine candles balloons guitar boat fireworks tent horse`.split(/\s+/);
const SUB_EVENT_NAMES = ['Arrival', 'Ceremony', 'Dinner', 'First dance', 'Party'];
const THUMBHASH = '1QcSHQRnh493V4dIh4eXh1h4kJUI';

/** These belong to the RARE_ITEM_COUNT oldest items, however large the album is. */
export const RARE_VALUES = {
  memberName: 'Zora Quist',
  hashtag: 'unicorn',
  folderName: 'Keepsakes',
};
const RARE_ITEM_COUNT = 5;

/** `random() ^ 2` skews the choice of members and hashtags towards the first ones. */
const SEED_STATEMENTS = `
  select setseed(0.5);

  create temporary table seeded_users as
  select gen_random_uuid() as id, name, position from parameters,
    unnest(member_names) with ordinality as names (name, position);
  insert into users (id, display_name, created_at) select id, name, start_at from seeded_users, parameters;
  insert into memberships (event_id, user_id, role, consent_start_at, consent_end_at, joined_at)
  select event_id, id, 'guest', start_at, end_at, start_at from seeded_users, parameters;

  create temporary table seeded_sub_events as
  select gen_random_uuid() as id, event_id, name, position,
    start_at + (end_at - start_at) * (position - 1) / cardinality(sub_event_names) as start_at,
    start_at + (end_at - start_at) * position / cardinality(sub_event_names) as end_at
  from parameters, unnest(sub_event_names) with ordinality as names (name, position);
  insert into sub_events (id, event_id, name, start_at, end_at)
  select id, event_id, name, start_at, end_at from seeded_sub_events;

  create temporary table seeded_items as
  select gen_random_uuid() as id, event_id, index, index < ${RARE_ITEM_COUNT} as is_rare,
    date_trunc('milliseconds', start_at + (end_at - start_at) * index / item_count) as captured_at,
    user_ids[case when index < ${RARE_ITEM_COUNT} then 1
      else 2 + floor(random() ^ 2 * (cardinality(user_ids) - 1)) end] as uploader_id,
    user_ids[case when index < ${RARE_ITEM_COUNT} then 1
      when random() < 0.5 then 2 + floor(random() ^ 2 * (cardinality(user_ids) - 1)) end] as person_id,
    hashtags[case when index < ${RARE_ITEM_COUNT} then 1
      else 2 + floor(random() ^ 2 * (cardinality(hashtags) - 1)) end] as hashtag,
    random() < 0.08 as is_video, random() < 0.1 as is_in_folder,
    case when random() < 0.1 then 1 + floor(random() ^ 3 * 5)::int else 0 end as heart_count
  from parameters, generate_series(0, item_count - 1) as index,
    (select array_agg(id order by position) as user_ids from seeded_users) as members;

  insert into media (id, event_id, uploader_id, sub_event_id, device_asset_id, content_hash, kind,
    source, mime_type, bytes, width, height, duration_sec, thumbhash, hashtags, quality_score,
    heart_count, moderation, captured_at, created_at)
  select id, event_id, uploader_id,
    (select id from seeded_sub_events where start_at <= captured_at and captured_at < end_at),
    'seed:' || index, lpad(index::text, 64, '0'), case when is_video then 'video' else 'photo' end,
    'auto', case when is_video then 'video/mp4' else 'image/jpeg' end, 3000000, 4032, 3024,
    case when is_video then 12 end, '${THUMBHASH}', array[hashtag], random(), heart_count, 'ok',
    captured_at, captured_at
  from seeded_items;
  update albums set visible_count = visible_count + item_count, revision = revision + 1
  from parameters where albums.event_id = parameters.event_id;

  insert into media_hashtags (media_id, search_key, hashtag, event_id, captured_at)
  select id, hashtag, hashtag, event_id, captured_at from seeded_items;
  insert into person_tags (media_id, user_id, confidence, created_at, event_id, captured_at)
  select id, person_id, 0.9, captured_at, event_id, captured_at from seeded_items
  where person_id is not null;
  insert into hearts (media_id, user_id)
  select seeded_items.id, seeded_users.id from seeded_items join seeded_users
    on position <= heart_count where heart_count > 0;

  with seeded_folders as (
    insert into folders (event_id, owner_id, name)
    select event_id, host_id, unnest(array['Best of', '${RARE_VALUES.folderName}']) from parameters
    returning id, name
  )
  insert into folder_items (folder_id, media_id, captured_at)
  select seeded_folders.id, seeded_items.id, captured_at from seeded_folders join seeded_items
    on case when name = 'Best of' then is_in_folder else is_rare end;`;

async function readIdsByName(client: pg.Client, eventId: string) {
  const { rows } = await client.query<{ id: string; name: string }>(
    `select id, name from seeded_users union all select id, name from seeded_sub_events
     union all select id, name from folders where event_id = $1`,
    [eventId],
  );
  return Object.fromEntries(rows.map(({ id, name }) => [name, id]));
}

/**
 * Fills an event with visible items, without files, spread evenly over its window. It adds 51
 * members, five sub-events and two folders, and resolves to their ids by name.
 */
export async function seedAlbum(databaseUrl: string, event: Event, options: { itemCount: number }) {
  const memberNames = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      `create temporary table parameters as
       select $1::uuid as event_id, $2::uuid as host_id, $3::timestamptz as start_at,
         $4::timestamptz as end_at, $5::int as item_count, $6::text[] as member_names,
         $7::text[] as hashtags, $8::text[] as sub_event_names`,
      [
        event.id,
        event.hostId,
        event.startAt,
        event.endAt,
        options.itemCount,
        [RARE_VALUES.memberName, ...memberNames],
        [RARE_VALUES.hashtag, ...HASHTAGS],
        SUB_EVENT_NAMES,
      ],
    );
    await client.query(`set jit = off; ${SEED_STATEMENTS}`);
    // Autovacuum does this within a minute of real uploads.
    await client.query('vacuum analyze media, media_hashtags, person_tags, hearts, folder_items');
    return await readIdsByName(client, event.id);
  } finally {
    await client.end();
  }
}
