import pytest

from tests.support.content import execute_sql


def search_drugs(device, text):
    return device.get("/drugs", query_string={"q": text}).json


def search_names(device, text):
    return [drug["name"] for drug in search_drugs(device, text)]


def add_imported_names(*names):
    execute_sql(
        "INSERT INTO drug_names (name, is_common) SELECT unnest(:names), false", names=list(names)
    )


def test_result_has_the_name_and_its_rxcui(device):
    assert search_drugs(device, "allopurinol") == [{"name": "allopurinol", "rxcui": "519"}]


@pytest.mark.parametrize(
    "name", ["paracetamol", "Zyloric", "Adenuric", "benzbromarone", "etoricoxib"]
)
def test_name_used_outside_the_us_has_no_rxcui(device, name):
    assert search_drugs(device, name) == [{"name": name, "rxcui": None}]


@pytest.mark.parametrize("text", ["ALLO", "  allop ", "allopurinól"])
def test_search_ignores_case_spaces_and_accents(device, text):
    assert search_names(device, text) == ["allopurinol"]


@pytest.mark.parametrize("text", ["alopurinol", "allopruinol", "allapurinal", "alopur"])
def test_search_tolerates_misspellings(device, text):
    assert "allopurinol" in search_names(device, text)[:2]


@pytest.mark.parametrize(
    "text",
    [
        "allopurinol 300 mg daily",
        "allopurinol100mg",
        "alopurinol 100",
        "allopurinol, 100",
        "allopurinol (0.3 g)",
        "100mg allopurinol",
        "allopurinol tablets",
    ],
)
def test_search_ignores_a_typed_dosage(device, text):
    assert search_names(device, text)[0] == "allopurinol"


@pytest.mark.parametrize("text", ["b12", "st. john"])
def test_digit_or_period_in_an_unknown_name_is_not_a_dosage(device, text):
    assert search_names(device, text) == []


def test_exact_name_ranks_above_prefixes_word_starts_and_substrings(device):
    add_imported_names("azinc", "b zinc", "zinc", "zinc oxide")

    assert search_names(device, "zinc") == ["zinc", "zinc oxide", "b zinc", "azinc"]


def test_common_medicine_ranks_above_an_imported_name(device):
    add_imported_names("Allegra")

    assert search_names(device, "all") == ["allopurinol", "Allegra"]


@pytest.mark.parametrize(("text", "expected"), [("%", ["Rid 1%"]), ("_", []), ("a%l", [])])
def test_sql_wildcards_are_text(device, text, expected):
    add_imported_names("Rid 1%")

    assert search_names(device, text) == expected


@pytest.mark.parametrize("text", ["", "  ", "\0", "qqqqqq"])
def test_text_that_names_no_medicine_finds_nothing(device, text):
    assert search_drugs(device, text) == []


def test_results_are_limited_to_20(device):
    assert len(search_drugs(device, "a")) == 20


def test_overlong_query_is_rejected(device):
    assert list(search_drugs(device, "a" * 301)["fieldErrors"]) == ["q"]


def test_added_name_is_found_without_a_restart(device):
    assert search_names(device, "dotinurad") == []

    add_imported_names("dotinurad")

    assert search_names(device, "dotinurad") == ["dotinurad"]
