"""Seeds the shipped content, and edits it as a content editor would."""

from functools import cache

from sqlalchemy import delete, text

from evenstep.coach.training import update_keyword_weights
from evenstep.content.files import read_content
from evenstep.content.seed import seed_content
from evenstep.content.versions import get_dataset_version
from evenstep.database import db

read_shipped_content = cache(read_content)
unedited_versions = set()


def get_versions():
    return get_dataset_version("content"), get_dataset_version("drugs")


def restore_shipped_content():
    if get_versions() not in unedited_versions:
        for model in reversed(read_shipped_content()):
            db.session.execute(delete(model))
        seed_content(read_shipped_content())
        update_keyword_weights()
        unedited_versions.add(get_versions())
    db.session.commit()


def execute_sql(statement, **parameters):
    db.session.execute(text(statement), parameters)
    db.session.commit()
