export interface Source {
  citation: string;
  url: string | undefined;
}

/** Parses distinct source references, each a citation that ends in its URL. */
export function parseSources(sourceRefs: readonly string[]): Source[] {
  return [...new Set(sourceRefs)].map((sourceRef) => {
    const urlMatch = /\s(https:\/\/\S+)\s*$/.exec(sourceRef);
    return { citation: sourceRef.slice(0, urlMatch?.index), url: urlMatch?.[1] };
  });
}
