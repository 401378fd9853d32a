"""Tokenization and stemming, shared by the matcher and the urgent detector."""

import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

import snowballstemmer

from evenstep.text_matching import fold_text

Words = Sequence[str]
Phrase = tuple[str, ...]
"""The stems of consecutive words."""

APOSTROPHE_OR_DECIMALS = re.compile(r"['\u2018\u2019\u02bc\u00b4`]|(?<=\d)[.,]\d+")
SENTENCE_END = re.compile(r"((?:[!?;]|\.(?!\d))+|\Z)")
WORD = re.compile(r"[^\W\d_]+|\d+")


class Sentence(NamedTuple):
    words: Words
    has_question_mark: bool


def split_words(text: str) -> list[str]:
    """Return lowercase words without accents or apostrophes, and numbers without decimals."""
    return WORD.findall(fold_text(APOSTROPHE_OR_DECIMALS.sub("", text)))


def split_sentences(text: str) -> list[Sentence]:
    parts = SENTENCE_END.split(text)
    return [
        Sentence(words, "?" in punctuation)
        for body, punctuation in zip(parts[::2], parts[1::2], strict=False)
        if (words := split_words(body))
    ]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer holds state while it runs, so threads must not share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def stem_words(words: Words) -> Phrase:
    return tuple(stem_word(word) for word in words)


def parse_phrase(text: str) -> Phrase:
    return stem_words(split_words(text))
