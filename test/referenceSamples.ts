export const SAMPLE_SEQUENCE =
  'ATGGCTAAAGGTGAAGAACTGTTCACCTAAGGATCCTTAGCGTTTGCACATAAGCTTGCA' +
  'TGCCTGCAGGTCGACTCTAGAGGATCCCCGGGTACCGAGC';

export const SAMPLE_FASTA = `>pDemo test insert
${SAMPLE_SEQUENCE.slice(0, 60)}
${SAMPLE_SEQUENCE.slice(60)}
`;

export const SAMPLE_GENBANK = `LOCUS       pDemo                    100 bp    DNA     circular SYN 08-JAN-2027
DEFINITION  Synthetic test plasmid.
FEATURES             Location/Qualifiers
     source          1..100
                     /organism="synthetic construct"
     CDS             1..30
                     /label="reporter"
                     /transl_table=11
                     /note="the first ten codons, that is
                     bases 1..30"
     CDS             complement(join(37..42,
                     46..52))
                     /gene="spliced"
                     /codon_start=2
     promoter        join(91..100,1..5)
                     /label=origin promoter
ORIGIN
        1 atggctaaag gtgaagaact gttcacctaa ggatccttag cgtttgcaca taagcttgca
       61 tgcctgcagg tcgactctag aggatccccg ggtaccgagc
//
`;

/** The features of SAMPLE_GENBANK, as SnapGene stores them. */
export const SAMPLE_FEATURES_XML = `<?xml version="1.0"?><Features>
<Feature name="reporter" type="CDS" directionality="1"><Segment range="1-30"/><Q name="transl_table"><V int="11"/></Q></Feature>
<Feature name="spliced" type="CDS" directionality="2"><Segment range="37-42"/><Segment range="43-45" type="gap"/><Segment range="46-52"/><Q name="codon_start"><V int="2"/></Q></Feature>
<Feature name="origin promoter" type="promoter"><Segment range="91-5"/></Feature>
</Features>`;

function buildPacket(type: number, data: Buffer) {
  const header = Buffer.from([type, 0, 0, 0, 0]);
  header.writeUInt32BE(data.length, 1);
  return Buffer.concat([header, data]);
}

export function buildSnapGeneBytes({ flags = 1, featuresXml = SAMPLE_FEATURES_XML } = {}) {
  return Buffer.concat([
    buildPacket(9, Buffer.from('SnapGene\x00\x01\x00\x0f\x00\x14')),
    buildPacket(0, Buffer.from([flags, ...Buffer.from(SAMPLE_SEQUENCE.toLowerCase())])),
    buildPacket(10, Buffer.from(featuresXml)),
  ]);
}

/** Builds a feature from `[start, end, strand]` parts. */
export function buildFeature(name: string, parts: [number, number, 1 | -1][], overrides = {}) {
  return {
    name,
    type: 'CDS',
    parts: parts.map(([start, end, strand]) => ({ start, end, strand })),
    codonStart: 1,
    geneticCodeId: 1,
    ...overrides,
  };
}
