"""Builds SQL that has PostgreSQL concatenate the JSON of each row.

That is faster than `row_to_json`, and several times faster than a pydantic model. Text columns
are always escaped by `to_json`.
"""

import json
from itertools import groupby
from typing import Any

import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import QueryableAttribute

# The format of JavaScript's toISOString. Connections use the UTC time zone.
TIMESTAMP_FORMAT = sa.literal('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')

Fragment = str | sa.SQLColumnExpression[Any]


def encode_column(column: QueryableAttribute[Any]) -> list[Fragment]:
    if column.nullable:
        return [sa.func.coalesce(sa.func.to_json(column), sa.text("'null'"))]
    if isinstance(column.type, sa.DateTime):
        return ['"', sa.func.to_char(column, TIMESTAMP_FORMAT), '"']
    if isinstance(column.type, sa.Uuid):
        return ['"', column, '"']
    if isinstance(column.type, sa.Integer | sa.Float):
        return [column]
    return [sa.func.to_json(column)]


def encode_json(value: object) -> list[Fragment]:
    """Return the fragments of the JSON for a column, a constant, or a dict of them."""
    if isinstance(value, QueryableAttribute):
        return encode_column(value)
    if not isinstance(value, dict):
        return [json.dumps(value)]
    fragments: list[Fragment] = []
    for name, member in value.items():
        fragments += ["," if fragments else "{", f'"{to_camel(name)}":', *encode_json(member)]
    return [*fragments, "}"]


def concatenate_fragments(fragments: list[Fragment]) -> sa.ColumnElement[str]:
    """Inline each run of constant text as one literal. The constants never hold user input."""
    arguments: list[Fragment] = []
    for is_constant, run in groupby(fragments, lambda fragment: isinstance(fragment, str)):
        if is_constant:
            constant = "".join(map(str, run))
            arguments.append(sa.literal_column(f"'{constant}'"))
        else:
            arguments.extend(run)
    return sa.func.concat(*arguments)
