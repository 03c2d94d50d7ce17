import json
from dataclasses import asdict, dataclass
from pathlib import Path

from ojeada.mail import Mail


@dataclass(frozen=True)
class FileMailSender:
    """Appends each mail to `path` as one line of JSON."""

    path: Path

    def send(self, mail: Mail) -> None:
        with self.path.open("a", encoding="utf-8") as mail_file:
            mail_file.write(json.dumps(asdict(mail)) + "\n")

    def list_mails(self, to: str) -> list[Mail]:
        """Return the mails addressed to `to`, newest first."""
        if not self.path.exists():
            return []
        lines = self.path.read_text(encoding="utf-8").splitlines()
        mails = [Mail(**json.loads(line)) for line in reversed(lines)]
        return [mail for mail in mails if mail.to == to]
