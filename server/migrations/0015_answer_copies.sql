-- A `copy` is a granted answer that a phone sent back after a restore. It has no link.
ALTER TABLE permissions
  DROP CONSTRAINT permissions_agreement_type_check,
  ADD CHECK (agreement_type IN ('signed', 'copy', 'verbal', 'paper'));
