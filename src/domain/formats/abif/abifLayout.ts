// Source: Applied Biosystems, "Genetic Analysis Data File Format" (2009). Values are big-endian.

export const ABIF_MAGIC = 'ABIF';

/** Offset of the directory entry that describes the directory itself. */
export const ROOT_ENTRY_OFFSET = 6;
export const ENTRY_BYTE_LENGTH = 28;

/** Byte offsets within a directory entry. */
export const ENTRY_FIELD_OFFSETS = {
  name: 0,
  number: 4,
  elementType: 8,
  elementSize: 10,
  elementCount: 12,
  dataSize: 16,
  dataOffset: 20,
};

/** Data of at most this many bytes is stored in the entry's `dataOffset` field itself. */
export const MAXIMUM_INLINE_BYTE_LENGTH = 4;

export const ELEMENT_TYPES = { char: 2, short: 4, date: 10, pascalString: 18, cString: 19 };

/** The analysed channels, in the order of the bases in FWO_ 1. A key is a tag's name and number. */
export const CHANNEL_TAG_KEYS = ['DATA9', 'DATA10', 'DATA11', 'DATA12'];
