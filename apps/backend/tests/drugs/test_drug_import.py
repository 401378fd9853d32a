import pytest
from sqlalchemy import select

from evenstep.database import db
from evenstep.drugs.models import DrugName


def build_line(name="mesna", rxcui="44", source="RXNORM", term_type="IN", suppress="N"):
    fields = f"{rxcui}|ENG||||||1|1|{rxcui}||{source}|{term_type}|{rxcui}|{name}||{suppress}|4096|"
    return f"{fields}\n".encode()


def list_drugs():
    return set(db.session.execute(select(DrugName.name, DrugName.rxcui, DrugName.is_common)))


@pytest.fixture
def import_lines(app, tmp_path):
    def run_import(*lines):
        path = tmp_path / "RXNCONSO.RRF"
        path.write_bytes(b"".join(lines))
        return app.test_cli_runner().invoke(args=["drugs", "import", str(path)])

    return run_import


def test_import_adds_ingredients_and_brands(import_lines):
    seeded_drugs = list_drugs()

    import_lines(build_line(), build_line("Parlodel", "38", term_type="BN"))

    assert list_drugs() == seeded_drugs | {("mesna", "44", False), ("Parlodel", "38", False)}


@pytest.mark.parametrize("fields", [{"source": "MTHSPL"}, {"term_type": "SCD"}, {"suppress": "O"}])
def test_import_skips_other_sources_dose_forms_and_obsolete_names(import_lines, fields):
    result = import_lines(build_line(), build_line("skipped", "1", **fields))

    assert "Imported 1 names." in result.output


def test_import_is_repeatable(import_lines):
    import_lines(build_line())
    drugs = list_drugs()

    result = import_lines(build_line(), build_line("MESNA"))

    assert (result.exit_code, list_drugs()) == (0, drugs)


def test_seeded_name_gains_the_rxcui_and_stays_common(import_lines):
    import_lines(build_line("Benzbromarone", "1"))

    assert ("benzbromarone", "1", True) in list_drugs()


def test_file_saved_on_windows_gives_the_same_names(import_lines):
    import_lines(b"\xef\xbb\xbf", build_line().replace(b"\n", b"\r\n\r\n"))

    assert ("mesna", "44", False) in list_drugs()


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (build_line()[:30], "expected 18 fields"),
        (build_line(rxcui="C0002144"), "RXCUI must be a number"),
        (build_line(name=""), "STR must be a name"),
        (b"\xff\n", "'utf-8' codec can't decode"),
    ],
)
def test_malformed_line_is_named(import_lines, line, expected_reason):
    result = import_lines(build_line(), line)

    assert result.exit_code == 1
    assert f"RXNCONSO.RRF, line 2: {expected_reason}" in result.output


def test_malformed_file_changes_nothing(import_lines):
    seeded_drugs = list_drugs()

    import_lines(build_line(), b"truncated")

    assert list_drugs() == seeded_drugs


def test_file_without_names_is_refused(import_lines):
    result = import_lines()

    assert result.exit_code == 1
    assert "holds no RxNorm ingredient or brand names" in result.output
