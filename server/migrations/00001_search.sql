-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;

-- Each searched table has a search_text column with a trigram index. Its raised statistics target lets
-- the planner tell a rare term from a common one.

-- Stored text and search terms pass through this one function, so they always agree.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(lower(public.unaccent('public.unaccent', value)), E'-/("\n\t', '      ');

-- A term under three characters has no trigram of its own, so it matches only the start of a word.
-- Every search_text column begins with a space for that purpose.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN term ~ '^[[:alnum:]]{1,2}$' THEN '% ' ELSE '%' END
    || regexp_replace(public.normalize_search_text(term), '([%_\\])', '\\\1', 'g') || '%';

-- array_to_string is only STABLE, which a generated column does not accept.
CREATE FUNCTION join_words(words text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_string(words, ' ');
