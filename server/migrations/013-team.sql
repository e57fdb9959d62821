-- The admin who was handed this link. Null for a link that only its owner was sent.
ALTER TABLE password_links ADD COLUMN sharedById TEXT REFERENCES users;
CREATE INDEX password_links_by_sharer ON password_links (sharedById);

-- Each purpose has its own limit, so that asking for links locks nobody out of signing in.
ALTER TABLE password_attempts ADD COLUMN purpose TEXT NOT NULL DEFAULT 'password';
