-- Up Migration

CREATE TABLE batches (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merkle_root text NOT NULL,
  chain_id bigint,
  nonce integer,
  tx_hash text,
  signed_transaction text,
  signed_at timestamptz,
  confirmed_at timestamptz,
  CONSTRAINT batches_transaction_complete CHECK (num_nulls(chain_id, nonce, tx_hash, signed_transaction) IN (0, 4)),
  CONSTRAINT batches_confirmed_has_transaction CHECK (confirmed_at IS NULL OR tx_hash IS NOT NULL)
);

-- At most one batch is unconfirmed, so two batches never compete for a nonce.
CREATE UNIQUE INDEX batches_single_unconfirmed ON batches ((true)) WHERE confirmed_at IS NULL;
CREATE INDEX batches_signed_at ON batches (signed_at);

-- The photo's hash, time and coordinates are not stored: submission_digest commits to them.
CREATE TABLE stamps (
  tx_ref uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  submission_digest text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  batch_id integer REFERENCES batches,
  proof jsonb,
  CONSTRAINT stamps_batch_has_proof CHECK ((batch_id IS NULL) = (proof IS NULL))
);

CREATE INDEX stamps_unbatched ON stamps (created_at) WHERE batch_id IS NULL;

-- Down Migration

DROP TABLE stamps;
DROP TABLE batches;
