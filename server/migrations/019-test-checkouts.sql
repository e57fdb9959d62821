-- A live server looks every second for what test mode has left behind.
CREATE INDEX checkouts_in_test_mode ON checkouts (firmId) WHERE accountId GLOB '* test';
