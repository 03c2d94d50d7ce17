import logging
import re

QUERY_STRING = re.compile(r"\?.*")


def remove_query_strings(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's access log. The query of GET /audio holds the text to be spoken."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            QUERY_STRING.sub("", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(remove_query_strings)
