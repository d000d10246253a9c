<!doctype html>
<title>Passage mixer</title>
<script type="module" src="./main.ts"></script>
