ALTER TABLE users
  ADD suspended_at timestamptz,
  ADD suspension_reason text,
  ADD CHECK ((suspended_at IS NULL) = (suspension_reason IS NULL));
