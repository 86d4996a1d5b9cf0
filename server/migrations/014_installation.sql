-- A hash by which a server knows the SECRET_KEY that this database was made with. Null accepts the next key.
CREATE TABLE installation (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  key_hash text
);
