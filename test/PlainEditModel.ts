const CODES = 'ACGTRYSWKMBDHVN';
const COMPLEMENTS = 'TGCAYRSWMKVHDBN';

interface Cell {
  /** Null for a deleted call. */
  letter: string | null;
  /** Null for an inserted base. */
  call: { number: number; letter: string; quality: number } | null;
}

function complementLetter(letter: string): string {
  return COMPLEMENTS[CODES.indexOf(letter)];
}

/**
 * An oracle for the edit overlay that shares no code with it. It holds the letters as the screen
 * shows them, in one array that is spliced and reversed like text in an editor.
 */
export class PlainEditModel {
  cells: Cell[];
  isReversed = false;
  /** 1-based and inclusive. */
  keptNumbers: { first: number; last: number };

  constructor(calls: string, quals: readonly number[]) {
    this.cells = [...calls].map((letter, index) => ({
      letter,
      call: { number: index + 1, letter, quality: quals[index] },
    }));
    this.keptNumbers = { first: 1, last: calls.length };
  }

  flipView() {
    this.isReversed = !this.isReversed;
    this.cells = this.cells.reverse().map(({ letter, call }) => ({
      letter: letter && complementLetter(letter),
      call: call && { ...call, letter: complementLetter(call.letter) },
    }));
  }

  changeCell(index: number, letter: string) {
    this.cells[index].letter = letter;
  }

  /** In a reversed view the last cell is the file's first call, and nothing can precede that. */
  canInsertAfter(index: number): boolean {
    return !(this.isReversed && index === this.cells.length - 1);
  }

  insertCellAfter(index: number, letter: string) {
    this.cells.splice(index + 1, 0, { letter, call: null });
  }

  deleteCell(index: number) {
    if (this.cells[index].call) this.cells[index].letter = null;
    else this.cells.splice(index, 1);
  }

  revertCell(index: number) {
    const { call } = this.cells[index];
    if (call) this.cells[index].letter = call.letter;
    else this.cells.splice(index, 1);
  }

  revertAllCells() {
    for (let index = this.cells.length - 1; index >= 0; index--) this.revertCell(index);
  }

  /** Describes every cell, deleted and trimmed ones too, from left to right. */
  describeCells() {
    const fileOrder = this.isReversed ? [...this.cells].reverse() : this.cells;
    const descriptions = fileOrder.map(({ letter, call }, index) => {
      let anchorIndex = index;
      while (!fileOrder[anchorIndex].call) anchorIndex--;
      const anchor = fileOrder[anchorIndex].call!;
      const nextCall = fileOrder.slice(index).find(cell => cell.call)?.call ?? anchor;
      const isEdited = letter !== call?.letter;
      return {
        letter,
        label: call ? `${call.number}` : `${anchor.number}+${index - anchorIndex}`,
        quality: isEdited && letter === 'N' ? 0 : Math.min(anchor.quality, nextCall.quality),
        isEdited,
        isKept: anchor.number >= this.keptNumbers.first && anchor.number <= this.keptNumbers.last,
      };
    });
    return this.isReversed ? descriptions.reverse() : descriptions;
  }

  describeKeptCells() {
    return this.describeCells().filter(cell => cell.isKept && cell.letter !== null);
  }
}
