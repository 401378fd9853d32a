from collections import Counter

from evenstep.coach.urgent_classifier import UrgentClassifier, calculate_frequencies

FAINT, TOE, BEER = ("faint",), ("toe",), ("beer",)


def build_classifier(ordinary_words=frozenset()):
    ordinary = calculate_frequencies([Counter({BEER: 20})])
    return UrgentClassifier(Counter({FAINT: 10, TOE: 10}), ordinary, ordinary_words)


def test_large_source_weighs_no_more_than_a_small_one():
    frequencies = calculate_frequencies([Counter({BEER: 10_000}), Counter({TOE: 1})])

    assert frequencies == {BEER: 0.5, TOE: 0.5}


def test_feature_of_ordinary_messages_lowers_the_score():
    classifier = build_classifier()

    assert classifier.score_features({FAINT, BEER}) < classifier.score_features({FAINT})


def test_message_of_only_ordinary_words_scores_zero():
    assert build_classifier(ordinary_words={TOE}).score_features({TOE}) == 0
