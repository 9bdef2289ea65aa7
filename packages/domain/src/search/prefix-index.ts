const BUCKET_PREFIX_LENGTH = 2;

export interface Posting {
  key: string;
  itemIndex: number;
  /** The score of a prefix match with `key`. */
  score: number;
}

/** Finds keys by prefix. Keys are bucketed by their first two characters, and a bucket is scanned. */
export class PrefixIndex {
  private readonly buckets = new Map<string, Posting[]>();

  addPosting(posting: Posting): void {
    const bucketPrefix = posting.key.slice(0, BUCKET_PREFIX_LENGTH);
    const bucket = this.buckets.get(bucketPrefix);
    if (bucket) bucket.push(posting);
    else this.buckets.set(bucketPrefix, [posting]);
  }

  findByPrefix(prefix: string): Posting[] {
    if (prefix.length >= BUCKET_PREFIX_LENGTH) {
      const bucket = this.buckets.get(prefix.slice(0, BUCKET_PREFIX_LENGTH)) ?? [];
      return bucket.filter(({ key }) => key.startsWith(prefix));
    }
    let postings: Posting[] = [];
    this.buckets.forEach((bucket, bucketPrefix) => {
      if (bucketPrefix.startsWith(prefix)) postings = postings.concat(bucket);
    });
    return postings;
  }

  /** Allows one typo. `prefix` must be longer than BUCKET_PREFIX_LENGTH. */
  findByApproximatePrefix(prefix: string): Posting[] {
    const [first, second, third] = prefix;
    let postings: Posting[] = [];
    this.buckets.forEach((bucket, bucketPrefix) => {
      const keyFirst = bucketPrefix[0];
      const keySecond = bucketPrefix[1];
      const canMatch =
        keyFirst === first ||
        keySecond === first ||
        keySecond === second ||
        (keyFirst === second && keySecond === third);
      if (!canMatch) return;
      // A typo within the bucket prefix leaves the rest of `prefix` intact, which is a cheap test.
      const intactText = prefix.startsWith(bucketPrefix)
        ? ''
        : prefix.slice(BUCKET_PREFIX_LENGTH + 1);
      postings = postings.concat(
        bucket.filter(({ key }) => key.includes(intactText) && hasApproximatePrefix(key, prefix)),
      );
    });
    return postings;
  }
}

/** Allows one substituted, extra or missing character, or one transposition, in `prefix`. */
function hasApproximatePrefix(key: string, prefix: string): boolean {
  let index = 0;
  while (index < prefix.length && key[index] === prefix[index]) index += 1;
  const remainder = prefix.slice(index + 1);
  // A substituted or an extra character.
  if (key.startsWith(remainder, index + 1) || key.startsWith(remainder, index)) return true;
  if (key[index + 1] !== prefix[index]) return false;
  // A missing character or a transposition.
  return (
    key.startsWith(remainder, index + 2) ||
    (key[index] === remainder[0] && key.startsWith(remainder.slice(1), index + 2))
  );
}
