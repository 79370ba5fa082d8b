ALTER TABLE preferences ADD find_number_reset jsonb;
