"""Fits each entry's keyword weights, so that its own phrasings score highest."""

from collections import Counter
from collections.abc import Mapping, Sequence

from sklearn.feature_extraction import DictVectorizer
from sklearn.feature_extraction.text import TfidfTransformer
from sklearn.svm import LinearSVC

from evenstep.coach.features import extract_text_features
from evenstep.coach.models import KeywordWeights
from evenstep.coach.vocabulary import Vocabulary

MIN_PAIR_EXAMPLE_COUNT = 3
# The examples of a label with fewer than this are weighted up, so that a new entry can compete.
MIN_LABEL_WEIGHT = 30
# Smaller weights rarely change the ranking, and would multiply the scorer's memory.
MIN_WEIGHT = 0.15


def fit_keyword_weights(
    examples_by_label: Mapping[str, Sequence[str]], vocabulary: Vocabulary
) -> list[KeywordWeights]:
    """Fit a linear support vector machine per label, against the examples of all other labels."""
    labels = [label for label, examples in examples_by_label.items() for _ in examples]
    vectorizer = DictVectorizer()
    all_strengths = vectorizer.fit_transform(
        extract_text_features(example, vocabulary)
        for examples in examples_by_label.values()
        for example in examples
    )
    example_counts = zip(
        vectorizer.feature_names_, all_strengths.count_nonzero(axis=0), strict=True
    )
    is_kept = [
        count >= MIN_PAIR_EXAMPLE_COUNT or " " not in keyword for keyword, count in example_counts
    ]
    vectorizer.restrict(is_kept)
    strengths = all_strengths[:, is_kept]

    # Scaling by rarity lets a rare keyword reach a high weight from few examples.
    rarity_scaler = TfidfTransformer(norm=None).fit(strengths)
    label_weights = {
        label: max(1, MIN_LABEL_WEIGHT / count) for label, count in Counter(labels).items()
    }
    # The intercept is regularized too, so it is scaled like the keywords.
    classifier = LinearSVC(
        C=0.03, intercept_scaling=4, class_weight=label_weights, dual=True, tol=0.7, random_state=0
    )
    classifier.fit(rarity_scaler.transform(strengths), labels)

    rows = []
    for label, intercept, coefficients in zip(
        classifier.classes_, classifier.intercept_, classifier.coef_, strict=True
    ):
        weights = coefficients * rarity_scaler.idf_
        kept_weights = {
            vectorizer.feature_names_[index]: round(float(weights[index]), 2)
            for index in (abs(weights) >= MIN_WEIGHT).nonzero()[0]
        }
        rows.append(KeywordWeights(label=str(label), bias=float(intercept), weights=kept_weights))
    return rows
