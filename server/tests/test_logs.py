import logging

from ojeada.logs import remove_query_strings


def test_access_log_record_loses_its_query_string():
    record = logging.makeLogRecord({"msg": "%s %s %d", "args": ("GET", "/audio?text=hola", 200)})

    remove_query_strings(record)

    assert record.getMessage() == "GET /audio 200"
