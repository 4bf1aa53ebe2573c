"""Scores and times local alignments with Biopython and parasail.

Usage: peer_aligners.py score|time < cases.json
The input is a JSON list of {"read", "reference"}; the output is a JSON list of results.
"""

import json
import sys
import time

from Bio import Align
from Bio.Align import substitution_matrices
from Bio.Data.IUPACData import ambiguous_dna_values
from Bio.Seq import reverse_complement

try:
    import parasail
except ImportError:
    parasail = None

CODES = "ACGTRYSWKMBDHVN"
FIRST_GAP_BASE_COST = 7
NEXT_GAP_BASE_COST = 2
TIME_LIMIT_SECONDS = 0.5
PARASAIL_MODES = ["ssw", "sw_trace_striped_16", "sw_trace_scan_16"]


def score_pair(first, second):
    if first == second and first in "ACGT":
        return 2
    return 0 if set(ambiguous_dna_values[first]) & set(ambiguous_dna_values[second]) else -3


def create_biopython_aligner():
    matrix = substitution_matrices.Array(CODES, dims=2)
    for first in CODES:
        for second in CODES:
            matrix[first, second] = score_pair(first, second)
    return Align.PairwiseAligner(
        mode="local",
        substitution_matrix=matrix,
        open_gap_score=-FIRST_GAP_BASE_COST,
        extend_gap_score=-NEXT_GAP_BASE_COST,
    )


def create_parasail_matrix():
    matrix = parasail.matrix_create(CODES, 2, -3)
    for row, first in enumerate(CODES):
        for column, second in enumerate(CODES):
            matrix.set_value(row, column, score_pair(first, second))
    return matrix


def measure_ms(work):
    """Returns the shortest time of the calls of `work` that fit in TIME_LIMIT_SECONDS."""
    times = []
    while sum(times) < TIME_LIMIT_SECONDS:
        start_time = time.perf_counter()
        work()
        times.append(time.perf_counter() - start_time)
    return min(times) * 1000


def time_biopython(strands, reference):
    aligner = create_biopython_aligner()

    def align():
        results = [aligner.align(reference, strand) for strand in strands]
        return max(results, key=lambda result: result.score)[0]

    return measure_ms(align)


def time_parasail(strands, reference, mode):
    matrix = create_parasail_matrix()
    align_strand = getattr(parasail, mode)

    def align():
        results = [
            align_strand(strand, reference, FIRST_GAP_BASE_COST, NEXT_GAP_BASE_COST, matrix)
            for strand in strands
        ]
        score_field = "score1" if mode == "ssw" else "score"
        return max(results, key=lambda result: getattr(result, score_field)).cigar

    return measure_ms(align)


def time_case(strands, reference):
    modes = PARASAIL_MODES if parasail else []
    return {
        "biopythonMs": time_biopython(strands, reference),
        "parasailMs": min((time_parasail(strands, reference, mode) for mode in modes), default=None),
    }


def score_case(strands, reference):
    aligner = create_biopython_aligner()
    return max(int(aligner.score(reference, strand)) for strand in strands)


def main():
    run_case = {"score": score_case, "time": time_case}[sys.argv[1]]
    results = [
        run_case([case["read"], reverse_complement(case["read"])], case["reference"])
        for case in json.load(sys.stdin)
    ]
    json.dump(results, sys.stdout)


if __name__ == "__main__":
    main()
