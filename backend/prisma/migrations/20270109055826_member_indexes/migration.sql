CREATE INDEX "User_status_createdAt_id_idx" ON "User"("status", "createdAt", "id");

CREATE INDEX "User_displayName_words_idx" ON "User"
USING GIN (array_to_tsvector(array_remove(string_to_array(lower("displayName"), ' '), '')));
