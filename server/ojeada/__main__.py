from ojeada.cli import commands

commands(prog_name="python -m ojeada")
