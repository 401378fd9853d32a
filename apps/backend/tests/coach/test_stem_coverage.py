from evenstep.coach.stem_coverage import StemCoverage

BEER_INDEX, WINE_INDEX = 0, 1
coverage = StemCoverage(["beers with gout", "wine with gout"])


def test_entry_with_every_stem_has_the_whole_share():
    assert coverage.calculate_share({"beer", "gout"}, BEER_INDEX) == 1


def test_common_stem_counts_less_than_a_rare_one():
    assert 0 < coverage.calculate_share({"beer", "gout"}, WINE_INDEX) < 0.5


def test_unknown_stem_does_not_lower_the_share():
    assert coverage.calculate_share({"beer", "barber"}, BEER_INDEX) == 1


def test_message_of_only_unknown_stems_has_no_share():
    assert coverage.calculate_share({"barber"}, BEER_INDEX) == 0
