CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'A settled ledger row never changes; post a correction instead';
END $$;
--> statement-breakpoint
CREATE TRIGGER settled_rows_are_final BEFORE UPDATE OR DELETE ON ledger
FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_ledger_change();
