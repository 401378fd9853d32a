import json

import click

from evenstep.coach.library import library_cache
from evenstep.coach.training import update_keyword_weights


@click.command("match")
def match_questions() -> None:
    """Print the coach's reply, as one JSON line, to each line of standard input."""
    update_keyword_weights()
    library = library_cache.get_value()
    with click.open_file("-", encoding="utf-8-sig", errors="replace") as questions:
        for question in questions:
            reply = library.answer_question(question)
            fields = reply.model_dump(include={"entry_id", "answer", "urgent_advice"})
            click.echo(json.dumps(fields, ensure_ascii=False))
