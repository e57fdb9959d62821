-- Set while a task or an event has no case: its creator, and its assignee if that is someone else.
-- Only they see the row. They stand here because the row outlives the record.
ALTER TABLE activity ADD COLUMN privateToId TEXT REFERENCES users;
ALTER TABLE activity ADD COLUMN sharedWithId TEXT REFERENCES users;

-- An index for each part of a feed, so that no page steps over rows that it may not show.
CREATE INDEX activity_for_admins ON activity (firmId, at, id) WHERE privateToId IS NULL;
CREATE INDEX activity_for_creator ON activity (privateToId, firmId, at, id)
  WHERE privateToId IS NOT NULL;
CREATE INDEX activity_for_assignee ON activity (sharedWithId, firmId, at, id)
  WHERE sharedWithId IS NOT NULL;
CREATE INDEX activity_for_timekeeper ON activity (userId, firmId, at, id)
  WHERE entityType NOT IN ('invoice', 'payment', 'message', 'integration');

CREATE INDEX activity_by_task_or_event ON activity (entityId, entityType, firmId)
  WHERE entityType IN ('task', 'event');
