// Bounds a lookup when thousands of rows share a value, such as the office's own e-mail address.
const MAX_CANDIDATES_PER_KEY = 50;

/** A multimap from text keys to the records that may match them. */
export class CandidateIndex<Candidate> {
  private readonly candidatesByKey = new Map<string, Candidate[]>();

  addCandidate(keys: string[], candidate: Candidate): void {
    for (const key of keys) {
      const candidates = this.candidatesByKey.get(key);
      if (!candidates) {
        this.candidatesByKey.set(key, [candidate]);
      } else if (candidates.length < MAX_CANDIDATES_PER_KEY && !candidates.includes(candidate)) {
        candidates.push(candidate);
      }
    }
  }

  listCandidates(keys: string[]): Candidate[] {
    const candidates = new Set<Candidate>();
    for (const key of keys) {
      this.candidatesByKey.get(key)?.forEach((candidate) => candidates.add(candidate));
    }
    return [...candidates];
  }
}
