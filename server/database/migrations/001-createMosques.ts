import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;

    create table mosques (
      id text collate "C" primary key,
      name text not null,
      city text not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      timezone text not null,
      revision uuid not null,
      location cube not null,
      search_keys text[] collate "C" not null
    );
    create index mosques_location_index on mosques using gist (location);
    create index mosques_search_keys_index on mosques using gin (search_keys)
      with (fastupdate = off);

    create table mosque_contents (
      mosque_id text collate "C" primary key references mosques on delete cascade,
      live_stream_url text,
      donate_url text,
      donation_options jsonb not null,
      jumuah_sessions jsonb not null,
      announcements jsonb not null,
      recordings jsonb not null
    );

    create table iqamah_days (
      mosque_id text collate "C" not null references mosques on delete cascade,
      date date not null,
      fajr time(0) not null,
      dhuhr time(0) not null,
      asr time(0) not null,
      maghrib time(0) not null,
      isha time(0) not null,
      primary key (mosque_id, date)
    );
  `.execute(database);
}
