-- The public deletion page finds clients by their address, across all firms.
CREATE INDEX clients_by_email ON clients (email, firmId) WHERE email IS NOT NULL;
