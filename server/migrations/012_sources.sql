ALTER TABLE import_sources
  -- It has left the sources file.
  ADD COLUMN removed boolean NOT NULL DEFAULT false,
  -- Every run since has failed or found no event.
  ADD COLUMN troubled_since timestamptz,
  -- Moderators have been told of this spell of trouble.
  ADD COLUMN trouble_told boolean NOT NULL DEFAULT false;
UPDATE import_sources SET troubled_since = started_at WHERE failures > 0;

-- The og:image of the pages of events that came without a picture.
CREATE TABLE page_pictures (
  -- md5 of the page's address, which can be too long for an index.
  page_key text PRIMARY KEY,
  site text NOT NULL,
  -- md5 of its event's title, or of '' for the site's home page.
  title_key text NOT NULL,
  image_url text,
  -- The site shows the same picture for something else.
  is_logo boolean NOT NULL DEFAULT false,
  check_again_at timestamptz NOT NULL
);
CREATE INDEX page_pictures_by_site ON page_pictures (site);
