import csv
import io
from datetime import UTC, datetime

from tests.factories import UserFactory
from tests.showings.factories import CompletedShowingFactory, ShowingRequestFactory
from tests.showings.requests import create_showing_path


def read_export_rows(client):
    content = client.get("/showings/fees/export?month=2027-01").get_data().decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content)))[1:]


def test_statement_totals_completed_showings(client, agent, colleague):
    CompletedShowingFactory(requester=agent, assignee=colleague, fee_cents=45_50)
    CompletedShowingFactory.create_batch(2, requester=colleague, assignee=agent)
    ShowingRequestFactory(requester=colleague, assignee=agent, status="accepted")

    statement = client.get("/showings/fees").json

    assert (statement["earnedCents"], statement["owedCents"]) == (100_00, 45_50)


def test_fee_belongs_to_the_month_in_office_time(client, clients, clock):
    window_start = datetime(2027, 2, 1, 1, 0, tzinfo=UTC)
    showing_path = create_showing_path(client, window_start=window_start)
    clients["Ada"].post(f"{showing_path}/accept")
    clock.move_to(window_start)
    clients["Ada"].post(f"{showing_path}/complete", json={"feedback": "Too small."})

    totals = [
        client.get(f"/showings/fees?month={month}").json["owedCents"] for month in ("2027-01", "2027-02")
    ]

    assert totals == [50_00, 0]


def test_invalid_month_is_refused(client):
    assert client.get("/showings/fees?month=2027-13").json["fields"] == {"month": "Choose a month."}


def test_export_has_a_row_for_each_fee_of_the_brokerage(client_for, staff, agent, agents):
    CompletedShowingFactory(requester=agent, assignee=agents["Ada"], fee_cents=45_50)
    CompletedShowingFactory(assignee=UserFactory())

    assert read_export_rows(client_for(staff)) == [
        [
            "2027-01-08",
            "Lakes office",
            "77 Harbor Lane",
            "Maya Olson",
            agent.email,
            "Ada",
            agents["Ada"].email,
            "45.50",
        ]
    ]


def test_export_keeps_a_formula_as_text(client_for, staff, agent, colleague):
    CompletedShowingFactory(requester=agent, assignee=colleague, address="=1+1")

    assert read_export_rows(client_for(staff))[0][2] == "'=1+1"
