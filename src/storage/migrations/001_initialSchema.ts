/** A column named `*_json` holds fields that are read together and never filtered or sorted. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE batches (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    batch_json TEXT NOT NULL
  )`,

  `CREATE TABLE traces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    search_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    file_name TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    source_file TEXT NOT NULL,
    batch_id TEXT REFERENCES batches (id) ON DELETE SET NULL,
    imported_at INTEGER NOT NULL,
    verdict TEXT NOT NULL,
    q20_count INTEGER NOT NULL,
    fingerprint TEXT NOT NULL,
    trim_json TEXT NOT NULL,
    summary_json TEXT NOT NULL,
    UNIQUE (sha256, file_name)
  )`,
  // Each sort index ends in search_key, so that a search scans the index and not the rows.
  'CREATE INDEX traces_by_date ON traces (imported_at DESC, sort_key, search_key)',
  'CREATE INDEX traces_by_name ON traces (sort_key, search_key)',
  'CREATE INDEX traces_by_quality ON traces (q20_count DESC, sort_key, search_key)',
  'CREATE INDEX traces_by_batch ON traces (batch_id)',

  `CREATE TABLE trace_calls (
    trace_id TEXT PRIMARY KEY REFERENCES traces (id) ON DELETE CASCADE,
    calls_json TEXT NOT NULL
  )`,

  // Each channel is an array of 16-bit little-endian samples.
  `CREATE TABLE trace_channels (
    trace_id TEXT PRIMARY KEY REFERENCES traces (id) ON DELETE CASCADE,
    is_signed INTEGER NOT NULL,
    a BLOB NOT NULL,
    c BLOB NOT NULL,
    g BLOB NOT NULL,
    t BLOB NOT NULL
  )`,

  `CREATE TABLE edits (
    trace_id TEXT NOT NULL REFERENCES traces (id) ON DELETE CASCADE,
    base_index INTEGER NOT NULL,
    insertion_offset INTEGER NOT NULL,
    original_base TEXT NOT NULL,
    new_base TEXT NOT NULL,
    edited_at INTEGER NOT NULL,
    PRIMARY KEY (trace_id, base_index, insertion_offset)
  )`,

  // A row with is_saved = 0 is hidden from the user and exists only while a result refers to it.
  `CREATE TABLE reference_sequences (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    is_saved INTEGER NOT NULL,
    is_circular INTEGER NOT NULL,
    base_count INTEGER NOT NULL,
    feature_count INTEGER NOT NULL,
    sequence TEXT NOT NULL,
    features_json TEXT NOT NULL
  )`,

  `CREATE TABLE results (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('alignment', 'consensus', 'cloneCheck')),
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    reference_id TEXT REFERENCES reference_sequences (id),
    fingerprint TEXT,
    summary_json TEXT NOT NULL,
    body_json TEXT NOT NULL
  )`,
  'CREATE INDEX results_by_date ON results (kind, created_at DESC)',
  'CREATE INDEX results_by_reference ON results (reference_id)',

  // source_id has no foreign key, because a consensus or clone check outlives its traces.
  `CREATE TABLE result_sources (
    result_id TEXT NOT NULL REFERENCES results (id) ON DELETE CASCADE,
    source_index INTEGER NOT NULL,
    source_kind TEXT NOT NULL,
    source_id TEXT NOT NULL,
    source_name TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    PRIMARY KEY (result_id, source_index)
  )`,
  'CREATE INDEX result_sources_by_source ON result_sources (source_id)',

  `CREATE TABLE log_entries (
    id INTEGER PRIMARY KEY,
    at INTEGER NOT NULL,
    action TEXT NOT NULL,
    target_id TEXT,
    detail TEXT NOT NULL
  )`,
  'CREATE INDEX log_entries_by_time ON log_entries (at)',
  'CREATE INDEX log_entries_by_action ON log_entries (action, at)',

  // Paths in the data directory that may hold a file which no trace owns.
  'CREATE TABLE orphan_files (path TEXT PRIMARY KEY)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settings_json TEXT NOT NULL
  )`,
];
