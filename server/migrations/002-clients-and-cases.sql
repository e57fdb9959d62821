-- searchText is the name and code without case or accents. Lists sort by it too.
CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  name TEXT NOT NULL,
  code TEXT NOT NULL COLLATE NOCASE,
  email TEXT,
  phone TEXT,
  address TEXT,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  UNIQUE (firmId, code)
) STRICT;
CREATE INDEX clients_by_name ON clients (firmId, searchText, id);

CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients,
  title TEXT NOT NULL,
  matterNo TEXT NOT NULL COLLATE NOCASE,
  billingType TEXT NOT NULL CHECK (billingType IN ('hourly', 'flat')),
  hourlyRate INTEGER CHECK (hourlyRate >= 0),
  flatFee INTEGER CHECK (flatFee >= 0),
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  closedAt TEXT,
  UNIQUE (clientId, matterNo),
  CHECK (billingType = 'hourly' OR flatFee IS NOT NULL),
  CHECK ((status = 'closed') = (closedAt IS NOT NULL))
) STRICT;
-- A search walks a list's index, so these hold all that it compares.
CREATE INDEX cases_by_title ON cases (firmId, searchText, id, clientId);
CREATE INDEX cases_by_status ON cases (firmId, status, searchText, id, clientId);
CREATE INDEX cases_by_client ON cases (firmId, clientId, searchText, id);

CREATE TABLE case_rates (
  caseId TEXT NOT NULL REFERENCES cases ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users,
  firmId TEXT NOT NULL REFERENCES firms,
  rate INTEGER NOT NULL CHECK (rate >= 0),
  PRIMARY KEY (caseId, userId)
) STRICT;
