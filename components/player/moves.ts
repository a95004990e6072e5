export interface RoundMoves {
  onSlip: () => void;
  onDone: () => void;
}

export interface ReadingMoves {
  onPause: () => void;
  onDone: () => void;
}
