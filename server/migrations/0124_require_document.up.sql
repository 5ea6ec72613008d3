-- Fails the transaction when document is NULL, so that COMMIT can be sent in the same round trip as the read.
CREATE FUNCTION require_document(document json) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF document IS NULL THEN
    RAISE EXCEPTION 'the written record is missing or not visible' USING ERRCODE = 'TV003';
  END IF;
  RETURN document;
END $$;
