"""Tokenization, stemming and phrase look-up, shared by the matcher and the urgent detector."""

import re
from collections.abc import Container, Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

import snowballstemmer

from evenstep.text_matching import fold_text

Words = Sequence[str]
Phrase = tuple[str, ...]
"""The stems of consecutive words."""

MAX_PHRASE_LENGTH = 8

APOSTROPHE_OR_DECIMALS = re.compile(r"['\u2018\u2019\u02bc\u00b4`]|(?<=\d)[.,]\d+")
SENTENCE_BOUNDARY = re.compile(r"[!?;]|\.(?!\d)")
WORD = re.compile(r"[^\W\d_]+|\d+")


class PhraseMatch(NamedTuple):
    phrase: Phrase
    start: int
    end: int


def split_words(text: str) -> list[str]:
    """Return lowercase words without accents or apostrophes, and numbers without decimals."""
    return WORD.findall(fold_text(APOSTROPHE_OR_DECIMALS.sub("", text)))


def split_sentences(text: str) -> list[Words]:
    return [words for sentence in SENTENCE_BOUNDARY.split(text) if (words := split_words(sentence))]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer holds state while it runs, so threads must not share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def stem_words(words: Words) -> Phrase:
    return tuple(stem_word(word) for word in words)


def parse_phrase(text: str) -> Phrase:
    return stem_words(split_words(text))


def find_phrases(stems: Phrase, phrases: Container[Phrase]) -> Iterator[PhraseMatch]:
    """Yield every occurrence in `stems`, from left to right and the longest first."""
    for start in range(len(stems)):
        for end in range(min(start + MAX_PHRASE_LENGTH, len(stems)), start, -1):
            phrase = tuple(stems[start:end])
            if phrase in phrases:
                yield PhraseMatch(phrase, start, end)
