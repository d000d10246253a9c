<!doctype html>
<meta charset="utf-8" />
<title>Akin scenario</title>
<link rel="icon" href="data:," />
<div id="root"></div>
<script type="module" src="./main.ts"></script>
