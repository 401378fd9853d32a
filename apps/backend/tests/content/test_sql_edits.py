import flask_migrate
import pytest
from sqlalchemy.exc import DBAPIError

from evenstep.coach.models import CoachEntry
from evenstep.database import db
from tests.support.content import execute_sql

SET_KEYWORDS = "UPDATE coach_entries SET keywords = :keywords WHERE id = 'tea'"


@pytest.mark.parametrize("keywords", ["{tea,null}", '{tea,""}', "{{tea},{chai}}"])
def test_null_empty_or_nested_list_item_is_refused(keywords):
    with pytest.raises(DBAPIError):
        execute_sql(SET_KEYWORDS, keywords=keywords)


def test_migration_keeps_the_other_items_of_a_list_with_empty_ones():
    flask_migrate.downgrade(revision="0005")
    execute_sql(SET_KEYWORDS, keywords='{tea,null,"",chai}')

    flask_migrate.upgrade()

    assert db.session.get(CoachEntry, "tea").keywords == ["tea", "chai"]
