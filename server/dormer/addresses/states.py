# Where agents may not use a home-made contract (22 TAC 537.11; 4 CCR 725-1 chapter 7).
MANDATORY_FORM_STATE_NAMES = {"TX": "Texas", "CO": "Colorado"}
